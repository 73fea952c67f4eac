/** The route handlers that are at work. One goes on after its client has left, so open connections do not tell. */
export class RunningHandlers {
  count = 0;
  /** A shutdown has stopped waiting, so the rest are bound to fail. */
  areCutOff = false;

  async run(handler: () => unknown): Promise<void> {
    this.count++;
    try {
      await handler();
    } finally {
      this.count--;
    }
  }
}
