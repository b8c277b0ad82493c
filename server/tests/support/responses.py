def list_source_ids(body):
    return sorted(zone["sourceId"] for zone in body["zones"])


def get_zone(body, source_id):
    [zone] = [zone for zone in body["zones"] if zone["sourceId"] == source_id]
    return zone


def list_field_errors(response):
    return [(error["field"], error["code"]) for error in response.json()["fieldErrors"]]
