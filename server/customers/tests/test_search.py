import pytest

from customers.tests.api_calls import log_visit
from customers.tests.factories import CustomerFactory


def search_names(api, query, **fields):
    response = api.post("/customers/search", {"query": query, **fields})
    return [row["name"] for row in response.json()["results"]]


@pytest.mark.parametrize(
    "query",
    [
        "0123",
        "6789",
        "012-345",
        "89",
        "+60 12-345 6789",
        "(012) 345 6789",
        "0060123456789",
        "+60 012-345 6789",
        "\u202a+60\u00a012\u2011345\u202c",
        "\uff10\uff11\uff12\uff13",
    ],
)
def test_digits_in_any_spelling_find_the_phone(worker_api, customer, query):
    CustomerFactory(phone="+60177770000", name="Other")

    assert search_names(worker_api, query) == ["Siti Aminah"]


@pytest.mark.parametrize("query", ["siti", "MINA", "aminah  si", "S", "iN", "ah si"])
def test_words_in_any_case_and_order_find_the_name(worker_api, customer, query):
    CustomerFactory(name="Other")

    assert search_names(worker_api, query) == ["Siti Aminah"]


def test_one_chinese_character_finds_the_name(worker_api, customer):
    CustomerFactory(name="陈美玲")

    assert search_names(worker_api, "美") == ["陈美玲"]


@pytest.mark.parametrize("query", ["ia", "si z", "{", '"', "a,"])
def test_short_words_must_each_be_in_the_name(worker_api, customer, query):
    assert search_names(worker_api, query) == []


@pytest.mark.parametrize("query", ["%", "_", "\\"])
def test_sql_wildcards_are_literal(worker_api, customer, query):
    assert search_names(worker_api, query) == []


@pytest.mark.parametrize("query", ["", "+"])
def test_empty_query_lists_the_most_recently_active_first(worker_api, customer, query):
    CustomerFactory(name="Newer")
    log_visit(worker_api, customer, 50)

    assert search_names(worker_api, query) == ["Siti Aminah", "Newer"]


def test_next_page_continues_after_the_cursor(worker_api):
    for name in ["Lim A", "Lim B", "Lim C"]:
        CustomerFactory(name=name)
    cursor = worker_api.post("/customers/search", {"query": "lim", "limit": 2}).json()["next"]

    assert search_names(worker_api, "lim", cursor=cursor) == ["Lim A"]
