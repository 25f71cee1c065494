import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type CSSProperties, type ReactElement, useEffect, useId, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import type { TextInputKeyPressEvent } from 'react-native';

import { Icon } from '../icon';
import { useColors, useIsWide } from '../theme';
import { size, space } from '../tokens';
import { Input } from './input';
import { OfferRow } from './offer-row';
import { chosenLabel, type Offer, offersFor, type SelectProps, take } from './options';
import { SheetSelect } from './sheet-select';

const TALLEST = 340;

/** Under the box, or over it where the window has more room there. */
function placeBeside(box: DOMRect): CSSProperties {
  const below = window.innerHeight - box.bottom;
  const side =
    below >= Math.min(TALLEST, box.top)
      ? { top: box.bottom + space.xs, maxHeight: Math.min(TALLEST, below - space.md) }
      : { bottom: window.innerHeight - box.top + space.xs, maxHeight: Math.min(TALLEST, box.top - space.md) };
  return { inset: 'auto', margin: 0, padding: 0, left: box.left, width: box.width, ...side };
}

/** The picker for a desk: type to narrow, arrows to move, Enter to take and go on. */
function ComboBox(props: SelectProps): ReactElement {
  const { value, onNext, onBlur, placeholder = 'Choose…' } = props;
  const colors = useColors();
  const id = useId();
  const frame = useRef<HTMLDivElement>(null);
  const [place, setPlace] = useState<CSSProperties>();
  const [search, setSearch] = useState<string>();
  const [active, setActive] = useState(0);
  const offers = offersFor(props, search ?? '');
  const isOpen = place !== undefined && offers.length > 0;

  useEffect(() => {
    if (isOpen) document.getElementById(`${id}-${active}`)?.scrollIntoView({ block: 'nearest' });
  }, [isOpen, id, active]);

  function open(typed?: string): void {
    const input = frame.current?.querySelector('input');
    if (!input?.parentElement || props.disabled) return;
    input.focus();
    setPlace(placeBeside(input.parentElement.getBoundingClientRect()));
    setSearch(typed);
    setActive(
      typed === undefined
        ? Math.max(
            0,
            offers.findIndex((offer) => offer.value === value),
          )
        : 0,
    );
  }

  function close(offer?: Offer): void {
    setPlace(undefined);
    setSearch(undefined);
    if (offer) void take(offer, props);
  }

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key } = event.nativeEvent;
    if (key === 'Escape') close();
    if (key === 'Tab' && search) close(offers[active]);
    if (key !== 'ArrowDown' && key !== 'ArrowUp') return;
    event.preventDefault();
    if (isOpen) setActive((active + offers.length + (key === 'ArrowDown' ? 1 : -1)) % offers.length);
    else open();
  }

  const comboBox = {
    role: 'combobox',
    'aria-expanded': isOpen,
    'aria-autocomplete': 'list',
    'aria-controls': isOpen ? id : undefined,
    'aria-activedescendant': isOpen ? `${id}-${active}` : undefined,
    onClick: () => open(search),
    // Selected at once, so that fast typing replaces the old choice.
    onFocus: () => frame.current?.querySelector('input')?.select(),
    onKeyPress,
  } as const;

  return (
    <div ref={frame}>
      <Input
        {...props}
        value={search ?? chosenLabel(props) ?? ''}
        placeholder={placeholder}
        input={comboBox}
        onChange={open}
        onBlur={() => {
          // A name typed in full is meant, even when the mouse leaves the box.
          close(
            search
              ? offers.find((offer) =>
                  offer.isNew
                    ? offers.length === 1
                    : offer.label.toLowerCase() === search.trim().toLowerCase(),
                )
              : undefined,
          );
          onBlur?.();
        }}
        onNext={() => {
          if (search && !isOpen) return;
          const offer = isOpen ? offers[active] : undefined;
          flushSync(() => close(offer));
          onNext?.();
        }}
        suffix={
          <div
            style={{ padding: space.md, cursor: 'pointer' }}
            onMouseDown={(event) => event.preventDefault()}
            onClick={() => (isOpen ? close() : open())}
          >
            <Icon icon={ChevronDown} color="muted" />
          </div>
        }
      />
      {isOpen && (
        <div
          id={id}
          role="listbox"
          aria-label="Choices"
          // The browser's top layer is clipped by no scrolling parent.
          popover="manual"
          ref={(list) => list?.showPopover()}
          onMouseDown={(event) => event.preventDefault()}
          style={{
            ...place,
            background: colors.panel,
            border: `1px solid ${colors.edge}`,
            borderRadius: size.radius,
          }}
        >
          {offers.map((offer, index) => (
            <OfferRow
              key={offer.value}
              id={`${id}-${index}`}
              tabIndex={-1}
              offer={offer}
              chosen={offer.value === value}
              active={index === active}
              onPress={() => close(offer)}
            />
          ))}
        </div>
      )}
    </div>
  );
}

export function Select(props: SelectProps): ReactElement {
  return useIsWide() ? <ComboBox {...props} /> : <SheetSelect {...props} />;
}
