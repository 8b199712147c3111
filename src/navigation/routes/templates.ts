import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { ADMINS } from '../../../domain/users/user';
import { route, type Route } from '../route';

declare global {
  interface ScreenParams {
    Templates: object;
    TemplateEditor: { templateId: string };
    BrandKit: object;
  }
}

export const TEMPLATE_ROUTES: Route[] = [
  route('Templates', {
    title: 'Templates',
    path: 'admin/templates',
    place: 'admin',
    roles: ADMINS,
    admin: {
      group: 'Catalog',
      description: 'Artwork that orderers personalise',
      icon: LayoutTemplate,
    },
    load: async () =>
      (await import('../../modules/templates/screens/TemplatesScreen')).TemplatesScreen,
  }),
  route('TemplateEditor', {
    title: 'Template editor',
    path: 'admin/templates/:templateId',
    place: 'overTabs',
    opaque: true,
    roles: ADMINS,
    load: async () =>
      (await import('../../modules/templates/screens/TemplateEditorScreen')).TemplateEditorScreen,
  }),
  route('BrandKit', {
    title: 'Brand kit',
    path: 'admin/brand-kit',
    place: 'admin',
    roles: ADMINS,
    admin: { group: 'Catalog', description: 'Fonts, inks and formats for print', icon: SwatchBook },
    load: async () =>
      (await import('../../modules/templates/screens/BrandKitScreen')).BrandKitScreen,
  }),
];
