"""The email that carries an invoice. Like the PDF, it names the client by reference only."""

from email.headerregistry import Address
from email.message import EmailMessage

from email_validator import validate_email

from fallnah.billing.pdf import build_invoice_file_name, get_document_name
from fallnah.config import MailSettings
from fallnah.dates import get_current_instant
from fallnah.media import get_file_path
from fallnah.models.billing import Invoice, InvoiceEmail
from fallnah.pdf.formats import format_money, format_month_name


def build_message(email: InvoiceEmail, invoice: Invoice, settings: MailSettings) -> EmailMessage:
    assert invoice.pdf_file_key is not None
    document_name = get_document_name(invoice)
    subject = f"{document_name} {invoice.number} für {format_month_name(invoice.month)}"
    single_line_name = " ".join(invoice.provider_name.split())
    sender = Address(single_line_name, addr_spec=settings.smtp_sender)
    # ascii_email encodes a domain with umlauts, which a server without SMTPUTF8 would refuse.
    recipient = validate_email(email.recipient, check_deliverability=False)

    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient.ascii_email or recipient.normalized
    message["Subject"] = subject
    message["Date"] = get_current_instant()
    message["Message-ID"] = f"<{email.id}@{sender.domain}>"
    message.set_content(
        "Sehr geehrte Damen und Herren,\n\n"
        f"im Anhang erhalten Sie unsere {subject}.\n\n"
        f"Aktenzeichen: {invoice.client_ref}\n"
        f"Betrag: {format_money(invoice.amount_cents)}\n\n"
        "Mit freundlichen Grüßen\n"
        f"{invoice.provider_name}\n{invoice.provider_address}\n",
        cte="quoted-printable",
    )
    message.add_attachment(
        get_file_path(settings.media_directory, invoice.pdf_file_key).read_bytes(),
        maintype="application",
        subtype="pdf",
        filename=build_invoice_file_name(invoice),
    )
    return message
