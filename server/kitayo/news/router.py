from fastapi import APIRouter, Depends, Request

from kitayo.auth.dependencies import require_operator
from kitayo.news.schemas import News
from kitayo.news.service import NewsService

router = APIRouter(tags=["news"], dependencies=[Depends(require_operator)])


@router.get("/news")
async def get_news(request: Request) -> News:
    """Return the feed's items, newest first. While the feed fails or is empty, return the cached items."""
    service: NewsService = request.app.state.news_service
    return await service.get_news()
