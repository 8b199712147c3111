/** The addresses of the screens that emails link to, shared with the app's routes. */
export const LINKED_SCREENS = {
  order: 'orders/:orderId?',
  approval: 'approvals/:orderId?',
  cart: 'cart',
  waiting: 'admin/waiting',
  stock: 'admin/stock/:itemId?',
} as const;

export function screenPath(screen: keyof typeof LINKED_SCREENS, id: string): string {
  return LINKED_SCREENS[screen].replace(/:\w+\??/, encodeURIComponent(id));
}
