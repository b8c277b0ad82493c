def list_source_ids(body):
    return [zone["sourceId"] for zone in body["zones"]]


def list_field_errors(response):
    return [(error["field"], error["code"]) for error in response.json()["fieldErrors"]]
