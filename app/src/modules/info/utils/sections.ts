import type { InfoSection } from '@doorstep/contract';
import type { IconName } from '~/common/ui';

interface SectionLayout {
  icon: IconName;
  body: 'code' | 'text' | 'body';
  /** The one field that the section's form adds to title and body. */
  extra: 'file' | 'weekday' | 'phone' | null;
}

export const sectionLayouts: Record<InfoSection, SectionLayout> = {
  codes: { icon: 'vpn-key', body: 'code', extra: null },
  documents: { icon: 'description', body: 'body', extra: 'file' },
  rules: { icon: 'gavel', body: 'text', extra: 'file' },
  bins: { icon: 'recycling', body: 'body', extra: 'weekday' },
  suppliers: { icon: 'build', body: 'body', extra: 'phone' },
  welcome: { icon: 'waving-hand', body: 'text', extra: 'file' },
  contacts: { icon: 'contact-phone', body: 'body', extra: 'phone' },
};
