const MEGABYTE = 1024 * 1024;

/** docs/papers.md states these. */
export const PAPER_LIMITS = { pages: 30, fileBytes: 25 * MEGABYTE, words: 40_000 } as const;

const MESSAGES = {
  damaged: "This PDF is damaged and can't be opened. Ask the buyer to send it again.",
  locked: 'This PDF is locked with a password. Open it, print it to a new PDF, and choose that one.',
  too_many_pages: `This has more than ${PAPER_LIMITS.pages} pages, which is the limit. Choose only the pages of one check or contract.`,
  too_large: `This file is larger than ${PAPER_LIMITS.fileBytes / MEGABYTE} MB, which is the limit.`,
  too_much_text: 'This has more text than one check or contract can have.',
  no_ticket_column:
    'No loads were found in this sheet. It needs a row of headings, with a column of ticket numbers and one of bushels or dollars.',
  unknown_paper:
    'No settlement or contract could be read here. Check that the whole page shows, and is in focus.',
} as const;

/** Why a whole paper is refused. The message is fit to show. */
export class PaperError extends Error {
  override readonly name = 'PaperError';

  constructor(
    readonly code: keyof typeof MESSAGES,
    cause?: unknown,
  ) {
    super(MESSAGES[code], { cause });
  }
}
