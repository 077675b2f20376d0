// The router decodes a link's parameters more than once, which would change a name such as
// "50%25 off". So an owner's text travels as character codes.

export function toLinkText(text: string): string {
  return text
    .split('')
    .map((letter) => letter.charCodeAt(0))
    .join('-');
}

export function fromLinkText(codes: string): string {
  return codes.replace(/(\d+)-?/g, (_, code: string) => String.fromCharCode(Number(code)));
}
