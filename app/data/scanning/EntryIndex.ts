import type { ChecklistEntry } from '../checklist';

/** Looks up list entries by code, in a time that is independent of their number. */
export class EntryIndex {
  private readonly indexByCode = new Map<string, number>();
  /** Omits codes that are upper case already, which `indexByCode` finds. */
  private readonly codeByUpperCase = new Map<string, string>();
  private readonly maxCodeLength: number;

  constructor(entries: readonly ChecklistEntry[]) {
    let maxCodeLength = 0;
    entries.forEach(({ code }, index) => {
      this.indexByCode.set(code, index);
      const upperCaseCode = code.toUpperCase();
      if (upperCaseCode !== code) {
        this.codeByUpperCase.set(upperCaseCode, code);
      }
      if (code.length > maxCodeLength) {
        maxCodeLength = code.length;
      }
    });
    this.maxCodeLength = maxCodeLength;
  }

  getIndex(code: string): number | undefined {
    return this.indexByCode.get(code);
  }

  hasCode(code: string): boolean {
    return this.indexByCode.has(code);
  }

  findCodeIgnoringCase(code: string): string | undefined {
    const upperCaseCode = code.toUpperCase();
    return this.hasCode(upperCaseCode)
      ? upperCaseCode
      : this.codeByUpperCase.get(upperCaseCode);
  }

  /** Returns the listed codes that equal `code` apart from leading zeros, shortest first. */
  findCodesIgnoringLeadingZeros(code: string): string[] {
    const listedCodes: string[] = [];
    let spelling = code.replace(/^0+/, '');
    while (spelling.length <= this.maxCodeLength) {
      if (this.hasCode(spelling)) {
        listedCodes.push(spelling);
      }
      spelling = `0${spelling}`;
    }
    return listedCodes;
  }
}
