import type { Page } from '@playwright/test';
import { createTestEmail } from './support/factories';
import { expect, test } from './support/fixtures';
import { readSignInMail } from './support/inbox';
import { getButton, getField, getHeading, getMessage, getPost, getTab } from './support/locators';

test.use({ locale: 'fr-FR' });

async function submitEmail(page: Page, email: string) {
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Recevoir le lien').click();
  await expect(getHeading(page, 'Consultez vos e-mails')).toBeVisible();
  return readSignInMail(email);
}

async function submitProfile(page: Page, displayName: string, apartmentLabel: string) {
  await getField(page, 'Nom').fill(displayName);
  await getField(page, 'Appartement').fill(apartmentLabel);
  await getButton(page, 'Continuer').click();
}

async function sendMessage(page: Page, text: string) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Envoyer').click();
}

test('two new users sign in, share a building, post and chat in French', async ({ openPage }) => {
  const adminPage = await openPage(null);
  const residentPage = await openPage(null);

  await test.step('the admin signs in by the link of a French mail', async () => {
    const { text, linkPath } = await submitEmail(adminPage, createTestEmail());
    expect(text).toContain('Ouvrez ce lien sur le téléphone');
    await adminPage.goto(linkPath);
    await submitProfile(adminPage, 'Camille Roux', '2A');
  });

  const inviteCode = await test.step('the admin creates a building', async () => {
    await getButton(adminPage, /^Créer un immeuble/).click();
    await getField(adminPage, 'Nom de l’immeuble').fill('Rue Test 12');
    await getField(adminPage, 'Adresse').fill('Lyon');
    await getButton(adminPage, 'Créer l’immeuble').click();
    const code = await getButton(adminPage, /^Copier le code d’invitation/)
      .getByText(/^[A-Z\d ]+$/)
      .innerText();
    await getButton(adminPage, 'Voir le fil').click();
    return code;
  });

  await test.step('the resident signs in by code', async () => {
    const { code } = await submitEmail(residentPage, createTestEmail());
    await getField(residentPage, 'Code à 8 chiffres').fill(code);
    await submitProfile(residentPage, 'Karim Benali', '2C');
  });

  await test.step('the resident asks to join', async () => {
    await getField(residentPage, 'Code d’invitation').fill(inviteCode);
    await getButton(residentPage, 'Envoyer ma demande').click();
    await expect(getHeading(residentPage, 'En attente de validation')).toBeVisible();
  });

  await test.step('the admin approves the request', async () => {
    await getTab(adminPage, 'Réglages').click();
    await getButton(adminPage, 'Membres, 1 à consulter').click();
    await getButton(adminPage, 'Accepter, Karim Benali').click();
    await expect(getHeading(residentPage, 'Fil')).toBeVisible();
  });

  await test.step('a post arrives live', async () => {
    await getButton(adminPage, 'Retour').click();
    await getTab(adminPage, 'Fil').click();
    await getButton(adminPage, 'Publication').click();
    await getField(adminPage, 'Texte de la publication').fill('Bienvenue, Karim');
    await getButton(adminPage, 'Publier').click();
    await expect(getPost(residentPage, 'Bienvenue, Karim')).toBeVisible();
  });

  await test.step('a message is sent', async () => {
    await getTab(residentPage, 'Voisins').click();
    await getButton(residentPage, 'Camille Roux, 2A, Admin').click();
    await getButton(residentPage, 'Écrire').click();
    await sendMessage(residentPage, 'Bonjour');
    await expect(getMessage(residentPage, 'Bonjour')).toHaveAccessibleName(/Envoyé$/);
  });

  await test.step('opening the chat marks the message as read', async () => {
    await getTab(adminPage, 'Messages').click();
    await getButton(adminPage, /^Karim Benali, 1 message non lu, Bonjour/).click();
    await expect(getMessage(residentPage, 'Bonjour')).toHaveAccessibleName(/Lu$/);
  });

  await test.step('a reply arrives live', async () => {
    await sendMessage(adminPage, 'Bonsoir');
    await expect(getMessage(residentPage, 'Bonsoir')).toBeInViewport();
  });
});
