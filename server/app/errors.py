import logging
from collections.abc import Iterable, Mapping, Sequence
from http import HTTPStatus
from typing import Any, ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from fastapi_users.router import ErrorCode
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from app.schemas import ApiModel

logger = logging.getLogger(__name__)

# Not HTTPStatus.phrase, which changed in Python 3.13 and would change openapi.json with it.
STATUS_DESCRIPTIONS = {
    400: "Bad Request",
    401: "Unauthorized",
    404: "Not Found",
    409: "Conflict",
    413: "Request Entity Too Large",
    422: "Unprocessable Entity",
    429: "Too Many Requests",
    503: "Service Unavailable",
}


class ValidationIssue(ApiModel):
    path: str
    message: str


class ErrorResponse(ApiModel):
    error: str
    detail: str
    issues: list[ValidationIssue] | None = None


class ApiError(Exception):
    """An expected failure. Its message is logged or returned, so it must hold no receipt."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(
        self,
        detail: str,
        *,
        issues: list[ValidationIssue] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(detail)
        self.issues = issues
        self.headers = headers


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument of a route."""
    return {
        status_code: {"model": ErrorResponse, "description": STATUS_DESCRIPTIONS[status_code]}
        for status_code in status_codes
    }


def format_json_path(location: Sequence[int | str]) -> str:
    return "$" + "".join(f"[{key}]" if isinstance(key, int) else f".{key}" for key in location)


def build_issues(pydantic_errors: Iterable[Mapping[str, Any]]) -> list[ValidationIssue]:
    return [
        ValidationIssue(path=format_json_path(error["loc"]), message=error["msg"])
        for error in pydantic_errors
    ]


def build_error_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    if error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.warning("%s: %s", error.code, error)
    body = ErrorResponse(error=error.code, detail=str(error), issues=error.issues)
    return build_error_response(error.status_code, body, error.headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    body = ErrorResponse(
        error="invalid_request",
        detail="request does not match the schema",
        issues=build_issues(error.errors()),
    )
    return build_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, body)


async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
    """Give the errors of Starlette and fastapi-users the same shape as ApiError."""
    detail: object = error.detail
    match detail:
        case {"code": ErrorCode() as code, "reason": str(reason)}:
            body = ErrorResponse(error=code.value.lower(), detail=reason)
        case ErrorCode() as code:
            body = ErrorResponse(error=code.value.lower(), detail=code.value)
        case _:
            status_name = HTTPStatus(error.status_code).name
            body = ErrorResponse(error=status_name.lower(), detail=str(detail))
    return build_error_response(error.status_code, body, error.headers)


async def handle_database_error(
    request: Request, error: sqlalchemy_errors.SQLAlchemyError
) -> JSONResponse:
    logger.warning("database_unavailable: %s", error)
    body = ErrorResponse(error="database_unavailable", detail="PostgreSQL is unavailable")
    return build_error_response(HTTPStatus.SERVICE_UNAVAILABLE, body)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(sqlalchemy_errors.OperationalError)(handle_database_error)
    app.exception_handler(sqlalchemy_errors.TimeoutError)(handle_database_error)
