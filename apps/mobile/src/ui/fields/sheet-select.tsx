import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useId, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from '../icon';
import { Sheet } from '../sheet';
import { steady } from '../steady';
import { Text } from '../text';
import { space } from '../tokens';
import { Touch } from '../touch';
import { FieldFrame, useBoxStyle } from './field-frame';
import { SearchBox } from './input';
import { OfferRow } from './offer-row';
import { chosenLabel, type Offer, offersFor, type SelectProps, take } from './options';

const FEW = 7;
// React Native has no such role, and browsers need it around options.
const LISTBOX = Platform.select({ web: 'listbox' }) as ViewProps['role'];

function Offers({
  id,
  select,
  onClose,
}: {
  id: string;
  select: SelectProps;
  onClose: () => void;
}): ReactElement {
  const [search, setSearch] = useState('');
  const offers = offersFor(select, search);

  function choose(offer: Offer | undefined): void {
    if (!offer) return;
    onClose();
    void take(offer, select);
  }

  return (
    <Sheet title={select.label} onClose={onClose} flush>
      {(select.onAdd || select.options.length > FEW) && (
        <View style={styles.note}>
          <SearchBox
            label={select.onAdd ? 'Search, or type a new name' : 'Search'}
            value={search}
            onChange={setSearch}
            onNext={() => choose(offers[0])}
            autoFocus={select.options.length === 0}
          />
        </View>
      )}
      {offers.length > 0 ? (
        <View id={id} role={LISTBOX} aria-label="Choices">
          {offers.map((offer) => (
            <OfferRow
              key={offer.value}
              offer={offer}
              chosen={offer.value === select.value}
              onPress={() => choose(offer)}
            />
          ))}
        </View>
      ) : (
        <Text color="muted" style={styles.note}>
          {search
            ? 'Nothing matches that.'
            : select.onAdd
              ? 'Type a name to add the first.'
              : 'Nothing to choose from yet.'}
        </Text>
      )}
    </Sheet>
  );
}

/** The picker for thumbs: a box that opens a sheet of large rows. */
export const SheetSelect = steady(function SheetSelect(props: SelectProps): ReactElement {
  const { controlRef, disabled, placeholder = 'Choose…' } = props;
  const [open, setOpen] = useState(false);
  const listId = useId();
  const box = useBoxStyle(props);
  const chosen = chosenLabel(props);
  return (
    <>
      <FieldFrame {...props}>
        {(described) => (
          <Touch
            {...described}
            ref={controlRef}
            role="combobox"
            aria-expanded={open}
            aria-controls={open ? listId : undefined}
            accessibilityValue={{ text: chosen }}
            disabled={disabled}
            onPress={() => {
              Keyboard.dismiss();
              setOpen(true);
            }}
            style={[box, styles.box]}
          >
            <Text color={chosen ? 'ink' : 'muted'} style={styles.value}>
              {chosen ?? placeholder}
            </Text>
            <Icon icon={ChevronDown} color="muted" />
          </Touch>
        )}
      </FieldFrame>
      {open && <Offers id={listId} select={props} onClose={() => setOpen(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  box: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  value: { flex: 1 },
  note: { padding: space.lg },
});
