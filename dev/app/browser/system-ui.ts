const BANNER_DURATION_MS = 6000;

function createElement<Tag extends keyof HTMLElementTagNameMap>(tag: Tag, ...children: (Node | string)[]) {
  const element = document.createElement(tag);
  element.append(...children);
  return element;
}

/** Stands in for a system prompt. Resolves to the key in `labels` of the chosen button, or `undefined` on Escape. */
export function showSystemDialog<Choice extends string>(
  title: string,
  labels: Record<Choice, string>,
): Promise<Choice | undefined> {
  const buttons = Object.entries<string>(labels).map(([value, label]) =>
    Object.assign(createElement('button', label), { value }),
  );
  const form = Object.assign(createElement('form', createElement('h2', title), ...buttons), { method: 'dialog' });
  const dialog = Object.assign(createElement('dialog', form), { className: 'system-dialog', ariaLabel: title });
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve((dialog.returnValue as Choice) || undefined);
    });
  });
}

/** Stands in for a system notification banner. */
export function showNotificationBanner({ title, body }: { title: string; body: string }, onPress: () => void): void {
  document.querySelector('.system-banner')?.remove();
  const banner = createElement('button', createElement('strong', title), createElement('span', body));
  banner.className = 'system-banner';
  banner.addEventListener('click', () => {
    banner.remove();
    onPress();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Makes `AppState` report `active` again, as a phone does on the return from its settings. */
export function simulateAppResume(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}
