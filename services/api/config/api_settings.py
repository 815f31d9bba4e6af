"""Settings of the JSON API and of the OpenAPI document that describes it."""

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["rest_framework_simplejwt.authentication.JWTAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["wordglass.common.parsers.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["djangorestframework_camel_case.render.CamelCaseJSONRenderer"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_RATES": {"ai_requests": "60/minute", "reports": "100/day"},
    "EXCEPTION_HANDLER": "config.errors.handle_api_exception",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

JSON_CAMEL_CASE = {"JSON_UNDERSCOREIZE": {"no_underscore_before_number": True}}

SPECTACULAR_SETTINGS = {
    "TITLE": "Wordglass API",
    "VERSION": "1.0.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_SUFFIX": "",
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "AgeBand": "wordglass.common.choices.AgeBand",
        "ConversationStatus": "wordglass.scenes.models.ConversationStatus",
        "ErrorCode": "wordglass.common.errors.ErrorCode",
        "Language": "wordglass.common.choices.Language",
        "Level": "wordglass.common.choices.Level",
        "MessageRole": "wordglass.tutor.models.MessageRole",
        "Plan": "wordglass.accounts.models.Plan",
        "Quota": "wordglass.usage.models.Quota",
        "RejectionCode": "wordglass.words.services.sync.RejectionCode",
        "ReportContentType": "wordglass.reports.models.ReportContentType",
        "ReportReason": "wordglass.reports.models.ReportReason",
        "WordImageStatus": "wordglass.words.models.WordImageStatus",
    },
    "POSTPROCESSING_HOOKS": [
        "config.schema.add_error_responses",
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
    ],
}
