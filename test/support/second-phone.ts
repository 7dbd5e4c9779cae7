import { FakePhone } from '../fakes/fake-phone';
import { createPassword, launch, press } from './app';
import { showToCamera } from './qr-reader';

export async function copyToNewPhone(codes) {
  const phone = await launch(new FakePhone());
  await press('Copy from another phone');
  for (const code of codes) await showToCamera(phone, code);
  await press('Use this setup');
  await createPassword('5678');
  return phone;
}
