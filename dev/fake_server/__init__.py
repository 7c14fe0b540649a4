"""An in-memory stand-in for the API: the counter's writes, and the reads that the app needs.

It applies writes in order of arrival, answers every list in one page, and refuses every other
operation with 405. The tests in `tests/test_contract_*.py` run against it and the real server.
"""
