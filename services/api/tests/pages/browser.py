"""Reads and submits server-rendered pages as a browser does."""

from lxml import html


def parse_page(response):
    return html.fromstring(response.text)


def get_heading(response):
    return parse_page(response).findtext(".//h1")


def get_alert(response):
    return parse_page(response).findtext(".//*[@role='alert']")


def get_link_url(response, text):
    return parse_page(response).xpath("//a[text()=$text]/@href", text=text)[0]


def get_form_values(response):
    return dict(parse_page(response).forms[0].form_values())


def get_field_errors(response):
    page = parse_page(response)
    invalid_fields = page.xpath("//input[@aria-invalid]")
    return {field.name: page.get_element_by_id(field.get("aria-describedby")).text for field in invalid_fields}


async def submit_form(client, page, **values):
    return await client.post(page.url, data=get_form_values(page) | values)
