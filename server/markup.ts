/** HTML or SVG source in which all text is escaped. */
export type Markup = { readonly source: string };

type Content = string | number | Markup | readonly Content[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderContent(content: Content): string {
  if (typeof content !== 'object') {
    return escapeText(String(content));
  }
  return 'source' in content ? content.source : content.map(renderContent).join('');
}

/** A template tag that escapes every value except `Markup`. Attribute values need quotes. */
export function createMarkup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  const compactLiterals = literals.map((literal) => literal.replace(/\s+/g, ' '));
  return { source: String.raw({ raw: compactLiterals }, ...values.map(renderContent)) };
}
