"""Variants of a valid request, each with one defect, derived from its OpenAPI operation."""

import itertools
import json
import re
from collections import defaultdict
from dataclasses import dataclass, field, replace
from urllib.parse import quote, urlencode

from clearway.app import create_openapi_document
from tests.malformed_requests import values

OPENAPI_DOCUMENT = create_openapi_document()
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
PLACEHOLDER = "<placeholder>"
MULTIPART_TYPE = "multipart/form-data; boundary=boundary"
CORRUPTION_COUNT = 10


@dataclass(frozen=True)
class RouteRequest:
    route: str
    id: str = ""
    params: dict = field(default_factory=dict)
    headers: dict = field(default_factory=dict)
    json: dict | None = None
    data: dict = field(default_factory=dict)
    files: dict = field(default_factory=dict)
    file_name: str = "sample.pdf"
    # Overrides `json`, `data` and `files`.
    content: bytes | None = None

    async def send(self, client):
        method, template = self.route.split()
        path = template.format(id=quote(_encode_text(self.id), safe=""))
        query = urlencode(self.params, errors="surrogatepass")
        content_type = MULTIPART_TYPE if self.data or self.files else "application/json"
        headers = {"Content-Type": content_type} | self.headers
        return await client.request(
            method, f"{path}?{query}", headers=headers, content=self.encode_body()
        )

    def encode_body(self):
        if self.content is not None:
            return self.content
        if self.data or self.files:
            return self._encode_multipart()
        return b"" if self.json is None else _encode_json(self.json)

    def _encode_multipart(self):
        """httpx would escape or refuse the invalid values."""
        parts = {f'name="{name}"': _encode_text(text) for name, text in self.data.items()}
        for name, content in self.files.items():
            parts[f'name="{name}"; filename="{self.file_name}"'] = content
        template = b"--boundary\r\nContent-Disposition: form-data; %b\r\n\r\n%b\r\n"
        encoded_parts = [template % (_encode_text(key), value) for key, value in parts.items()]
        return b"".join([*encoded_parts, b"--boundary--\r\n"])


def sample_mutations(request, random, sample_size):
    """Yield pairs of a description and a request, up to `sample_size` for each field."""
    mutations_by_target = defaultdict(list)
    for target, value, mutation in _generate_mutations(request, random):
        mutations_by_target[target].append((f"{target}={value!a:.120}", mutation))
    for mutations in mutations_by_target.values():
        yield from random.sample(mutations, min(sample_size, len(mutations)))


def _generate_mutations(request, random):
    """Yield the changed part of the request, its value and the resulting request."""
    operation = OPERATIONS[request.route]
    for name, header_values in values.HEADER_VALUES.items():
        for value in header_values:
            yield "header", {name: value}, replace(request, headers={name: value})
    for parameter in operation.get("parameters", []):
        yield from _mutate_parameter(request, parameter)
    for media_type, media in operation.get("requestBody", {}).get("content", {}).items():
        mutate_body = _mutate_json if media_type == "application/json" else _mutate_multipart
        yield from mutate_body(request, media["schema"])
        yield from _corrupt_body(request, random)


def _mutate_parameter(request, parameter):
    name = parameter["name"]
    for text in _list_texts(parameter["schema"]) + (values.CURSORS if name == "cursor" else []):
        if parameter["in"] == "path":
            yield name, text, replace(request, id=text)
        else:
            yield name, text, replace(request, params=request.params | {name: text})


def _mutate_json(request, body_schema):
    for path, schema, template in _generate_templates("body", body_schema, request.json):
        candidates = _list_texts(schema) + (values.AREAS if path.endswith(".area") else [])
        for fragment in [*values.JSON_FRAGMENTS, *map(_encode_json, candidates)]:
            content = _encode_json(template).replace(_encode_json(PLACEHOLDER), fragment)
            yield path, fragment, replace(request, content=content)
    # One extreme time fails the limit on a duration, so these move the whole time window.
    for date, offset in itertools.product(["0001-01-01", "9999-12-31"], ["+23:59", "-23:59"]):
        pattern, replacement = r'[\d-]{10}(T[\d:]{8})[^"]*', rf"{date}\1{offset}"
        text, time_count = re.subn(pattern, replacement, json.dumps(request.json))
        if time_count:
            yield "times", replacement, replace(request, content=text.encode())


def _generate_templates(path, schema, value):
    """Yield each location in `value`, its schema, and `value` with PLACEHOLDER at that location."""
    yield path, schema, PLACEHOLDER
    for variant in _list_variants(schema):
        if isinstance(value, dict):
            for name, child in variant.get("properties", {}).items():
                for *location, template in _generate_templates(
                    f"{path}.{name}", child, value.get(name)
                ):
                    yield *location, value | {name: template}
        elif isinstance(value, list | tuple):
            for index, child in enumerate(variant.get("prefixItems") or [variant["items"]]):
                yield f"{path}.{index}", child, [*value[:index], PLACEHOLDER, *value[index + 1 :]]


def _mutate_multipart(request, body_schema):
    [form_schema] = _list_variants(body_schema)
    for name, schema in form_schema["properties"].items():
        other_files = {key: value for key, value in request.files.items() if key != name}
        for text in _list_texts(schema):
            yield name, text, replace(request, data=request.data | {name: text}, files=other_files)
        for content in [b"", b"\x00", b"%PDF"]:
            yield name, content, replace(request, files=other_files | {name: content})
    for text in values.TEXTS:
        yield "filename", text, replace(request, file_name=text)
    for charset in values.CHARSETS:
        headers = {"Content-Type": f"{MULTIPART_TYPE}; charset={charset}"}
        yield "charset", charset, replace(request, headers=headers)


def _corrupt_body(request, random):
    body = request.encode_body()
    for offset in random.choices(range(len(body)), k=CORRUPTION_COUNT):
        byte = random.randbytes(1)
        content = body[:offset] + byte + body[offset + 1 :]
        yield "byte", {offset: byte}, replace(request, content=content)
        yield "length", offset, replace(request, content=body[:offset])


def _list_variants(schema):
    """Resolve references and unions."""
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        return _list_variants(OPENAPI_DOCUMENT["components"]["schemas"][name])
    if members := schema.get("anyOf") or schema.get("oneOf"):
        return [variant for member in members for variant in _list_variants(member)]
    return [schema]


def _list_texts(schema):
    formats = [variant.get("format") or variant.get("type") for variant in _list_variants(schema)]
    return values.TEXTS + [
        text for name in formats for text in values.TEXTS_BY_FORMAT.get(name, [])
    ]


def _encode_text(text):
    """A lone surrogate becomes invalid UTF-8."""
    return text.encode(errors="surrogatepass")


def _encode_json(value):
    return json.dumps(value).encode()
