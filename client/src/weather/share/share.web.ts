import type { ShareOutcome } from './share';

/** Many desktop browsers have no share sheet, or refuse to open it. */
export async function share(text: string): Promise<ShareOutcome> {
  try {
    await navigator.share({ text });
    return 'offered';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'offered';
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
}
