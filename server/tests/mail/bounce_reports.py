"""Builds the reports that mail systems return."""


def build_status_report(*recipient_blocks, message_id="original@example.jp"):
    blocks = "\n\n".join(recipient_blocks)
    return f"""\
From: MAILER-DAEMON@relay.example.jp
Subject: Undelivered Mail Returned to Sender
Content-Type: multipart/report; report-type=delivery-status; boundary=B

--B
Content-Type: text/plain

The mail could not be delivered. Ask <support@relay.example.jp>.
--B
Content-Type: message/delivery-status

Reporting-MTA: dns; relay.example.jp

{blocks}

--B
Content-Type: message/rfc822

Message-ID: <{message_id}>
Subject: original

text
--B--
""".encode()


def build_recipient_block(address, action="failed", status="5.1.1"):
    return f"Final-Recipient: rfc822; {address}\nAction: {action}\nStatus: {status}"


def build_carrier_report(address):
    """Return a report with neither a status part nor the original, in a mislabelled charset."""
    return f"""\
From: Postmaster@ezweb.ne.jp
Subject: Mail System Error - Returned Mail
Content-Type: text/plain; charset=ISO-2022-JP

宛先が見つかりません。
The account is disabled.

<{address}>
""".encode("euc_jp")


AUTO_REPLY = b"""\
From: guardian@example.jp
Auto-Submitted: auto-replied
Subject: Automatic reply: failure to attend

I am away. Write to
<office@example.jp>
"""
