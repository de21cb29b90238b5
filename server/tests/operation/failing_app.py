"""The API with a route that raises its request body, for a uvicorn subprocess."""

from fastapi import Request

from fallnah.main import create_app

app = create_app()


@app.post("/failures")
async def raise_body(request: Request):
    raise ValueError(await request.body())
