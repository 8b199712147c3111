import isEmpty from 'lodash/isEmpty';
import LogOut from 'lucide-react-native/icons/log-out';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, ConfirmDialog } from '../../../common/ui';
import { useCart } from '../../../stores/cartStore';
import { endSession } from '../services/session';

/** Signing out wipes the device, so it asks first while the cart has changes that are only here. */
export function SignOutButton(): ReactElement {
  const cartIsSaved = useCart(cart => isEmpty(cart.unsynced));
  const [leaving, setLeaving] = useState(false);
  useEffect(() => {
    if (leaving && cartIsSaved) void endSession();
  }, [leaving, cartIsSaved]);

  return (
    <>
      <Button label="Sign out" icon={LogOut} look="outline" onPress={() => setLeaving(true)} />
      {leaving && !cartIsSaved && (
        <ConfirmDialog
          title="Your cart is not saved yet"
          keep={{ label: 'Stay signed in', onPress: () => setLeaving(false) }}
          lose={{ label: 'Sign out anyway', onPress: () => void endSession() }}
        >
          Its latest changes are only on this device, and signing out now loses them. If you wait,
          you are signed out as soon as they are saved.
        </ConfirmDialog>
      )}
    </>
  );
}
