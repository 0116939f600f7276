from pathlib import Path
from uuid import UUID

import aiofiles
from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import UploadFile

from luxkontor.imports.limits import MEGABYTE
from luxkontor.imports.models import UploadChunk, UploadRole


async def store_upload(session: AsyncSession, run_id: UUID, role: UploadRole, upload: UploadFile) -> None:
    chunk_index = 0
    while content := await upload.read(MEGABYTE):
        values = {"run_id": run_id, "role": role, "chunk_index": chunk_index, "content": content}
        await session.execute(insert(UploadChunk), values)
        chunk_index += 1


async def copy_upload(session: AsyncSession, run_id: UUID, role: UploadRole, output_path: Path) -> bool:
    """Write the upload to output_path, and return whether it has any content."""
    conditions = (UploadChunk.run_id == run_id, UploadChunk.role == role)
    statement = select(UploadChunk.content).where(*conditions)
    chunk_index = 0
    async with aiofiles.open(output_path, "wb") as file:
        while content := await session.scalar(statement.where(UploadChunk.chunk_index == chunk_index)):
            await file.write(content)
            chunk_index += 1
    return chunk_index > 0


async def delete_uploads(session: AsyncSession, run_id: UUID) -> None:
    await session.execute(delete(UploadChunk).where(UploadChunk.run_id == run_id))
