export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const created = Object.assign(document.createElement(tag), properties);
  created.append(...children);
  return created;
}

interface SystemDialog {
  title: string;
  message: string;
  content?: Node[];
  /** The first is the main one. */
  buttons: string[];
}

/** Stands in for a view of the phone's own. Resolves with the label of the button that closed it. */
export function showSystemDialog({ title, message, content = [], buttons }: SystemDialog): Promise<string> {
  const form = element(
    'form',
    { method: 'dialog' },
    element('h2', {}, title),
    element('p', {}, message),
    element('div', { className: 'choices' }, ...content),
    ...buttons.map((label) => element('button', { value: label }, label)),
  );
  const dialog = document.body.appendChild(element('dialog', { ariaLabel: title }, form));
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

export function fileButton(label: string, input: HTMLInputElement): Node[] {
  input.hidden = true;
  return [input, element('button', { type: 'button', onclick: () => input.click() }, label)];
}
