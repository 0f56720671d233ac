DIAGNOSTIC = {
    "kind": "lock_service_unavailable",
    "message": "Request failed with status code 502",
    "appVersion": "1.0.0",
    "platform": "ios",
}

USAGE_EVENT_BATCH = {"events": [{"name": "screen_view.Agenda", "occurredAt": "2027-03-04T09:45:00Z"}]}
