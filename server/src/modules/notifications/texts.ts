import en from '../../../locales/en/notifications.json';
import fr from '../../../locales/fr/notifications.json';
import { defineTexts } from '../../platform/texts';

export const t = defineTexts({ en, fr });
