from flask.json.provider import DefaultJSONProvider


class DepthCheckedJsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: object) -> object:
        """Flask treats a ValueError as a malformed body, and any other error as its own failure."""
        try:
            return super().loads(s, **kwargs)
        except RecursionError:
            raise ValueError("JSON nesting exceeds the recursion limit") from None
