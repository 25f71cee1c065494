import { useCombobox } from 'downshift';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type CSSProperties, type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import type { TextInputProps } from 'react-native';

import { Icon } from '../icon';
import { useColors, useIsWide } from '../theme';
import { size, space } from '../tokens';
import { Input } from './input';
import { OfferRow } from './offer-row';
import { chosenLabel, type Offer, offersFor, type SelectProps, take } from './options';
import { SheetSelect } from './sheet-select';

const TALLEST = 340;

/** Under the box, or over it where the window has more room there. */
function placeBeside(input: HTMLElement): CSSProperties {
  const box = input.parentElement!.getBoundingClientRect();
  const below = window.innerHeight - box.bottom;
  const side =
    below >= Math.min(TALLEST, box.top)
      ? { top: box.bottom + space.xs, maxHeight: Math.min(TALLEST, below - space.md) }
      : { bottom: window.innerHeight - box.top + space.xs, maxHeight: Math.min(TALLEST, box.top - space.md) };
  return { inset: 'auto', margin: 0, padding: 0, left: box.left, width: box.width, ...side };
}

/** A name typed in full is meant, even when the mouse leaves the box. */
function typedInFull(offers: Offer[], search: string): Offer | undefined {
  const name = search.trim().toLowerCase();
  return offers.find(({ isNew, label }) => (isNew ? offers.length === 1 : label.toLowerCase() === name));
}

/** The picker for a desk: type to narrow, arrows to move, Enter to take and go on. */
function ComboBox(props: SelectProps): ReactElement {
  const { label, value, onNext, onBlur, controlRef, disabled, placeholder = 'Choose…' } = props;
  const colors = useColors();
  const box = useRef<HTMLInputElement>(null);
  const [place, setPlace] = useState<CSSProperties>();
  const [search, setSearch] = useState<string>();
  const offers = offersFor(props, search ?? '');
  const text = search ?? chosenLabel(props) ?? '';
  const combo = useCombobox({
    items: offers,
    itemToKey: (offer) => offer?.value,
    selectedItem: offers.find((offer) => offer.value === value) ?? null,
    inputValue: text,
    stateReducer: (_, { type, changes }) =>
      type === useCombobox.stateChangeTypes.InputChange ? { ...changes, highlightedIndex: 0 } : changes,
    onIsOpenChange: ({ isOpen }) => setPlace(isOpen ? placeBeside(box.current!) : undefined),
  });
  const marked = offers[combo.highlightedIndex];
  useImperativeHandle(controlRef, () => box.current!, []);

  function close(offer?: Offer): void {
    combo.closeMenu();
    setSearch(undefined);
    if (offer) void take(offer, props);
  }

  // eslint-disable-next-line react-hooks/refs -- Downshift only joins the ref to its own
  const { ref, onKeyDown, ...input } = combo.getInputProps({ ref: box, 'aria-label': label, disabled });
  const onKeyPress: typeof onKeyDown = (event) => {
    if (event.key === 'Escape') close();
    else if (event.key === 'Tab' && search) close(marked);
    else if (event.key !== 'Enter') onKeyDown?.(event);
  };
  const isShown = place && offers.length > 0;

  return (
    <div>
      <Input
        {...props}
        value={text}
        placeholder={placeholder}
        controlRef={ref as unknown as SelectProps['controlRef']}
        // Selected at once, so that fast typing replaces the old choice.
        input={{ ...input, onKeyPress, onFocus: () => box.current?.select() } as unknown as TextInputProps}
        onChange={setSearch}
        onBlur={() => {
          close(search ? typedInFull(offers, search) : undefined);
          onBlur?.();
        }}
        onNext={() => {
          if (search && !marked) return;
          // The form must hold the choice before Enter saves it.
          flushSync(() => close(combo.isOpen ? marked : undefined));
          onNext?.();
        }}
        suffix={
          <div
            {...combo.getToggleButtonProps({ disabled, onMouseDown: (event) => event.preventDefault() })}
            aria-hidden
            style={{ padding: space.md, cursor: 'pointer' }}
          >
            <Icon icon={ChevronDown} color="muted" />
          </div>
        }
      />
      <div
        {...combo.getMenuProps({
          'aria-label': 'Choices',
          ref: (list: HTMLElement | null) => void list?.togglePopover(Boolean(isShown)),
        })}
        // The browser's top layer is clipped by no scrolling parent.
        popover="manual"
        onMouseDown={(event) => event.preventDefault()}
        style={{
          ...place,
          background: colors.panel,
          border: `1px solid ${colors.edge}`,
          borderRadius: size.radius,
        }}
      >
        {isShown &&
          offers.map((offer, index) => {
            const { id, ref } = combo.getItemProps({ item: offer, index });
            return (
              <OfferRow
                key={offer.value}
                {...{ id, ref, offer }}
                tabIndex={-1}
                chosen={offer.value === value}
                active={offer === marked}
                onPress={() => close(offer)}
              />
            );
          })}
      </div>
    </div>
  );
}

export function Select(props: SelectProps): ReactElement {
  return useIsWide() ? <ComboBox {...props} /> : <SheetSelect {...props} />;
}
