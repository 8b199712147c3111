import isEmpty from 'lodash/isEmpty';
import LogOut from 'lucide-react-native/icons/log-out';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, Dialog, Row, Txt } from '../../../common/ui';
import { useCart } from '../../../stores/cartStore';
import { endSession } from '../services/session';

/** Signing out wipes the device, so it asks first while the cart has changes that are only here. */
export function SignOutButton(): ReactElement {
  const cartIsSaved = useCart(cart => isEmpty(cart.unsynced));
  const [leaving, setLeaving] = useState(false);
  const stay = (): void => setLeaving(false);
  useEffect(() => {
    if (leaving && cartIsSaved) void endSession();
  }, [leaving, cartIsSaved]);

  return (
    <>
      <Button label="Sign out" icon={LogOut} look="outline" onPress={() => setLeaving(true)} />
      {leaving && !cartIsSaved && (
        <Dialog
          title="Your cart is not saved yet"
          width={440}
          onClose={stay}
          footer={
            <Row>
              <Button label="Stay signed in" look="outline" grow onPress={stay} />
              <Button
                label="Sign out anyway"
                look="danger"
                grow
                onPress={() => void endSession()}
              />
            </Row>
          }
        >
          <Txt>
            Its latest changes are only on this device, and signing out now loses them. If you wait,
            you are signed out as soon as they are saved.
          </Txt>
        </Dialog>
      )}
    </>
  );
}
