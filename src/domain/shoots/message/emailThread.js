import { findFirstDate } from './dateSyntax';

const ENVELOPE_HEADER = /^(?:from|to|cc|bcc|reply-to|sent|received):/i;
const SUBJECT_HEADER = /^subject:/i;
const DATE_HEADER = /^date:/i;
const SENT_HEADER = /^(?:sent|date):/i;
const FORWARD_MARKER = /^-* ?(?:begin )?forwarded message/i;
const REPLY_MARKER = /^on .{6,200}wrote:|^-+ ?original message/i;
const SIGNATURE = /^sent (?:from|via|with) /i;
// Messaging apps add these when several bubbles are copied: "[6/22/27, 8:41 PM] Nina:", "Read 8:43 PM".
const CHAT_PREFIX = /^\[[^\]]{0,20}\d:\d\d[^\]]{0,20}\] ?(?:[^:]{1,30}: )?/;
const CHAT_STATUS = /^(?:yesterday|read|delivered|imessage|text message)\b.{0,12}\d:\d\d ?[ap]m$/i;
const QUOTE_PREFIX = /^>[> ]*/;
const MAX_MESSAGE_COUNT = 10;
const WRAPPED_REPLY_MARKER = /^(on .{6,200})\n(.{0,80}wrote:)$/gim;

/** A "Date:" line is a header only beside other headers. Elsewhere it labels the work date. */
function isHeader(lines, index, today) {
  const neighbors = [lines[index - 1] ?? '', lines[index + 1] ?? ''];
  const isBesideEnvelope = neighbors.some((line) => ENVELOPE_HEADER.test(line));
  const isBesideSubject = neighbors.some((line) => SUBJECT_HEADER.test(line));
  const isSentDate =
    isBesideEnvelope || (isBesideSubject && findFirstDate(lines[index], today) <= today);
  return ENVELOPE_HEADER.test(lines[index]) || (DATE_HEADER.test(lines[index]) && isSentDate);
}

/**
 * Splits pasted text into its messages, newest first, without their headers except the subject.
 * @returns {{ text: string, sentDate: string }[]} `sentDate` is `today` unless a header gives it.
 */
export function splitThread(text, today) {
  const rawLines = text.replace(WRAPPED_REPLY_MARKER, '$1 $2').split('\n');
  const lines = rawLines.map((line) => line.replace(QUOTE_PREFIX, ''));
  const messages = [{ lines: [], sentDate: today, isQuoted: false }];
  const startMessage = (isQuoted) => messages.push({ lines: [], sentDate: today, isQuoted });
  const setSentDate = (line) => {
    messages.at(-1).sentDate = findFirstDate(line, today) ?? today;
  };

  lines.forEach((line, index) => {
    const isQuoted = QUOTE_PREFIX.test(rawLines[index]);
    const isSecondSender = /^from:/i.test(line) && messages.at(-1).lines.some(isBodyLine);
    if (REPLY_MARKER.test(line) || FORWARD_MARKER.test(line) || isSecondSender) {
      startMessage(true);
      setSentDate(line);
    } else if (isHeader(lines, index, today)) {
      if (SENT_HEADER.test(line)) {
        setSentDate(line);
      }
    } else if (CHAT_PREFIX.test(line)) {
      setSentDate(CHAT_PREFIX.exec(line)[0]);
      messages.at(-1).lines.push(line.replace(CHAT_PREFIX, ''));
    } else if (!SIGNATURE.test(line) && !CHAT_STATUS.test(line)) {
      if (isQuoted && !messages.at(-1).isQuoted) {
        startMessage(true);
      }
      messages.at(-1).lines.push(line);
    }
  });
  return messages
    .map(({ lines: bodyLines, sentDate }) => ({ text: bodyLines.join('\n').trim(), sentDate }))
    .filter((message) => message.text !== '')
    .slice(0, MAX_MESSAGE_COUNT);
}

function isBodyLine(line) {
  return line !== '' && !SUBJECT_HEADER.test(line);
}
