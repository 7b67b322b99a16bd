from sqlalchemy import text


def test_pooled_connection_has_keepalives_at_both_ends(session):
    client_parameters = session.connection().connection.driver_connection.info.get_parameters()
    # reset_val, because SHOW gives 0 on a Unix socket.
    server_value = session.scalar(
        text("SELECT reset_val FROM pg_settings WHERE name = 'tcp_keepalives_idle'")
    )

    assert (client_parameters["keepalives_idle"], server_value) == ("15", "15")
