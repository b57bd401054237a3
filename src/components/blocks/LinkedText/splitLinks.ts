import {tokenize} from 'linkifyjs';

const WEB_URL_PATTERN = /^https?:\/\//i;

interface TextSegment {
  text: string;
  /** Null for anything but an http or https address. */
  url: string | null;
}

/** The segments' `text` values concatenate to the input. An address without a scheme gets https. */
export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const url = token.toHref('https');
    return {text: token.toString(), url: token.isLink && WEB_URL_PATTERN.test(url) ? url : null};
  });
}
