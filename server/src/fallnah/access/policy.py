"""Who sees what, as SQL conditions. Every query for cases or entries starts from one of them."""

from sqlalchemy import ColumnElement, and_, or_, select, true, union

from fallnah.access.caller import Caller, CallerPlaceholder
from fallnah.models.cases import Case, CaseAssignment
from fallnah.models.entries import Entry, EntryRevision


def build_membership_filter(caller: Caller | CallerPlaceholder) -> ColumnElement[bool]:
    """Match the cases that caller leads or is assigned to."""
    led_case_ids = select(Case.id).where(Case.case_lead_id == caller.id).correlate(None)
    assigned_case_ids = (
        select(CaseAssignment.case_id).where(CaseAssignment.worker_id == caller.id).correlate(None)
    )
    return Case.id.in_(union(led_case_ids, assigned_case_ids))


def build_case_filter(caller: Caller | CallerPlaceholder) -> ColumnElement[bool]:
    """Match the cases that caller may open."""
    in_organisation = Case.org_id == caller.org_id
    if caller.is_manager:
        return in_organisation
    return and_(in_organisation, Case.status != "archived", build_membership_filter(caller))


def build_confidential_reader_filter(caller: Caller | CallerPlaceholder) -> ColumnElement[bool]:
    if caller.is_manager:
        return true()
    return or_(Entry.worker_id == caller.id, Case.case_lead_id == caller.id)


def build_entry_filter(caller: Caller | CallerPlaceholder) -> ColumnElement[bool]:
    """Match the entries that caller may read within an authorised case. Requires a join to Case."""
    return and_(~Entry.deleted, or_(~Entry.confidential, build_confidential_reader_filter(caller)))


def build_revision_filter(caller: Caller | CallerPlaceholder) -> ColumnElement[bool]:
    """Match the revisions that caller may read. Requires joins to Entry and its Case.

    A revision written before the entry moved to this case is content of another case file, so
    only managers see it, and the author while that case is accessible to them.
    """
    if caller.is_manager:
        return build_entry_filter(caller)
    accessible_case_ids = select(Case.id).where(build_case_filter(caller)).correlate(None)
    return and_(
        build_entry_filter(caller),
        or_(~EntryRevision.confidential, build_confidential_reader_filter(caller)),
        or_(EntryRevision.case_id == Entry.case_id, Entry.worker_id == caller.id),
        EntryRevision.case_id.in_(accessible_case_ids),
    )
