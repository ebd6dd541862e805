import en from '../../../locales/en/notifications.json' with { type: 'json' };
import fr from '../../../locales/fr/notifications.json' with { type: 'json' };
import { defineTexts } from '../../platform/texts';

export const t = defineTexts({ en, fr });
