import { create } from 'zustand';
import { CROPMARK_BRANDING, type Branding } from '../../domain/organisation/organisation';

/** Cropmark's own before sign-in, and the organisation's after it. */
export const useBrandingStore = create<Branding>(() => CROPMARK_BRANDING);

export function applyBranding({ name, logoUrl, primaryColor, accentColor }: Branding): void {
  useBrandingStore.setState({ name, logoUrl, primaryColor, accentColor });
}
