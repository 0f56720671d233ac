from fastapi import BackgroundTasks

from doorfolio.mail.service import send_queued_mail


async def send_mail_after_commit(background_tasks: BackgroundTasks) -> None:
    """For a route that queues mail: `dependencies=[Depends(send_mail_after_commit)]`."""
    background_tasks.add_task(send_queued_mail)
