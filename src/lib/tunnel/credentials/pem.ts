export interface PemBlock {
  /** What follows BEGIN, such as `CERTIFICATE`. */
  label: string;
  /** The block with LF line ends and no indentation. Absent if its END line is missing. */
  text?: string;
  isEncrypted: boolean;
}

const BOUNDARY = '-----';
const LEGACY_ENCRYPTION_HEADERS =
  /Proc-Type:\s*4,ENCRYPTED\s+DEK-Info:\s*([\w-]+,[\dA-F]+)/i;

export function formatPem(label: string, base64: string, headers = ''): string {
  const lines = base64.match(/.{1,64}/g) ?? [];
  return `-----BEGIN ${label}-----\n${headers}${lines.join('\n')}\n-----END ${label}-----\n`;
}

function parseBlock(label: string, body = '', footer = ''): PemBlock {
  const cipher = LEGACY_ENCRYPTION_HEADERS.exec(body)?.[1];
  const headers = cipher && `Proc-Type: 4,ENCRYPTED\nDEK-Info: ${cipher}\n\n`;
  const base64 = body.replace(LEGACY_ENCRYPTION_HEADERS, '').replace(/\s/g, '');
  return {
    label,
    text:
      footer === `END ${label}` ? formatPem(label, base64, headers) : undefined,
    isEncrypted: cipher !== undefined || label.startsWith('ENCRYPTED'),
  };
}

/** Finds the PEM blocks in pasted text, whatever its line ends, indentation or surroundings. */
export function parsePemBlocks(text: string): PemBlock[] {
  const segments = text.split(BOUNDARY);
  return segments.flatMap((segment, index) => {
    const label = /^BEGIN ([A-Z\d ]+)$/.exec(segment)?.[1];
    return label
      ? [parseBlock(label, segments[index + 1], segments[index + 2])]
      : [];
  });
}
