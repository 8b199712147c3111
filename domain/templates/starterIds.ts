/** In the order of `starterTemplates`. */
export const STARTER_IDS = {
  businessCard: 'starter-business-card',
  poster: 'starter-poster',
  shelfSign: 'starter-shelf-sign',
  postcard: 'starter-postcard',
} as const;
