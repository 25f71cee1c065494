import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share-2';
import Sprout from 'lucide-react-native/icons/sprout';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useFarm, useStoreValue } from '@/features/session';
import {
  Columns,
  EmptyState,
  Figure,
  Icon,
  IconButton,
  Later,
  Loading,
  makeStyles,
  Notice,
  Screen,
  size,
  space,
  Stack,
  Text,
  Touch,
} from '@/ui';

import { filledSections, type KeyFigure, type Report } from './report';
import { SectionView } from './section-view';
import { type Behind, TicketsSheet } from './tickets-sheet';
import { usePrint } from './use-print';

function FigurePlate({
  figure,
  onOpen,
}: {
  figure: KeyFigure;
  onOpen: (behind: Behind) => void;
}): ReactElement {
  const { label, ticketIds, value, unit } = figure;
  const styles = useStyles();
  const shown = <Figure label={label} value={value} unit={unit} size="medium" />;
  return ticketIds.length === 0 ? (
    <View style={styles.plate} testID="key-figure">
      {shown}
    </View>
  ) : (
    <Touch style={styles.plate} onPress={() => onOpen({ title: label, ticketIds })} testID="key-figure">
      {shown}
      <View style={styles.corner}>
        <Icon icon={ChevronRight} color="edge" size={20} />
      </View>
    </Touch>
  );
}

function ReportBody({ report }: { report: Report }): ReactElement {
  const [behind, setBehind] = useState<Behind>();
  const sections = filledSections(report);
  const cautions = report.cautions?.map((caution) => (
    <Notice key={caution} tone="warning" message={caution} />
  ));
  if (sections.length === 0) {
    return (
      <>
        {cautions}
        <EmptyState icon={Sprout} title="Nothing to report" message={report.empty} />
      </>
    );
  }
  const tables = sections.map((section) => (
    <SectionView key={section.title} section={section} onOpen={setBehind} />
  ));
  return (
    <>
      {report.figures.length > 0 && (
        <Columns min={160} gap="sm">
          {report.figures.map((figure) => (
            <FigurePlate key={figure.label} figure={figure} onOpen={setBehind} />
          ))}
        </Columns>
      )}
      {cautions}
      {tables[0]}
      <Later>
        {tables.slice(1)}
        <Stack gap="sm">
          {report.notes.map((note) => (
            <Text key={note} variant="secondary">
              {note}
            </Text>
          ))}
        </Stack>
      </Later>
      {behind && <TicketsSheet {...behind} onClose={() => setBehind(undefined)} />}
    </>
  );
}

interface ReportScreenProps {
  title: string;
  /** Undefined while it is worked out. */
  report: Report | undefined;
  /** What it is a report of: dates, a year, a name. */
  children?: ReactNode;
}

export function ReportScreen({ title, report, children }: ReportScreenProps): ReactElement {
  const farm = useFarm();
  const styles = useStyles();
  const isPartial = useStoreValue(farm, () => farm.records.status.downloading);
  const { busy, print, share } = usePrint(report);
  const disabled = !report || isPartial;
  return (
    <Screen
      title={title}
      subtitle={report?.period}
      actions={
        share && (
          <IconButton icon={Printer} label="Print" onSteel disabled={disabled || busy} onPress={print} />
        )
      }
      mainAction={{
        ...(share
          ? { label: 'Share PDF', icon: Share, onPress: share }
          : { label: 'Print or save PDF', icon: Printer, onPress: print }),
        busy,
        disabled,
      }}
    >
      <View style={styles.choices}>{children}</View>
      {isPartial && (
        <Notice
          tone="warning"
          message="The farm’s records are still arriving, so these figures are not whole yet."
        />
      )}
      {report ? <ReportBody report={report} /> : <Loading />}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  choices: { maxWidth: size.form * 0.75 },
  plate: {
    flexGrow: 1,
    padding: space.md,
    backgroundColor: colors.panel,
    borderColor: colors.seam,
    borderWidth: 1,
    borderRadius: size.radius,
  },
  corner: { position: 'absolute', top: space.md, right: space.xs },
}));
