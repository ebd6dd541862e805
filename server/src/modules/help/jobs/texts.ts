import en from '../../../../locales/en/help.json' with { type: 'json' };
import fr from '../../../../locales/fr/help.json' with { type: 'json' };
import { defineTexts } from '../../../platform/texts';

export const t = defineTexts({ en, fr });
