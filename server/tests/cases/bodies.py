def build_period(start_date="2027-01-01", end_date="2027-06-30", **fields):
    return {
        "startDate": start_date,
        "endDate": end_date,
        "grantedMinutesPerMonth": 1200,
        "rateCents": 6250,
    } | fields


def build_case_body(case, **fields):
    """Return a request body with the welfare office and the case lead of case."""
    return {
        "name": "Familie Yılmaz",
        "clientRef": "JA-2027-0001",
        "helpType": "sgb8_31",
        "welfareOfficeId": str(case.welfare_office_id),
        "caseLeadId": str(case.case_lead_id),
        "assignedWorkerIds": [],
        "approvalPeriods": [build_period()],
        "goals": [],
    } | fields
