import { buildContact, buildProduction, buildShoot } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

export const PRODUCTION = buildProduction({ title: 'Harbor Lights' });
export const SHOOT = buildShoot({ productionId: PRODUCTION.id });
export const CONTACT = buildContact({ name: 'Dana Whitfield' });
export const LINKED_CONTACT = { ...CONTACT, productionIds: [PRODUCTION.id] };

export function renderContactRoute(path, contacts = []) {
  return renderApp(path, { records: { contacts, productions: [PRODUCTION], shoots: [SHOOT] } });
}
