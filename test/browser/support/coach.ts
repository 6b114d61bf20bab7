import { getButton } from './controls';
import type { Phone } from './phone';

export async function openProfileRow(phone: Phone, title: string): Promise<void> {
  await phone.getTab('Profile').click();
  await getButton(phone.page, new RegExp(`^${title}`)).click();
}

export async function openClient(phone: Phone, displayName: string): Promise<void> {
  await openProfileRow(phone, 'Coach area');
  await getButton(phone.page, new RegExp(displayName)).click();
}

export async function submitCode({ page }: Phone, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Invitation code' }).fill(code);
  await getButton(page, 'Continue').click();
}
