def build_rss_item(title, link="https://example.com/1", published="Tue, 12 Jan 2027 01:00:00 GMT"):
    date_element = f"<pubDate>{published}</pubDate>" if published else ""
    return f"<item><title>{title}</title><link>{link}</link>{date_element}</item>"


def build_rss_feed(*items):
    return f'<rss version="2.0"><channel><title>教育新聞</title>{"".join(items)}</channel></rss>'.encode()
