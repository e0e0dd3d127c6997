import { useCountScans, useListScansInfinite } from '@pontiva/queries/scans';
import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { AddButton } from '@/components/ui/AddButton';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { RecordList } from '@/components/ui/RecordList';
import { paged } from '@/lib/cache/paging';
import { chooseDocuments } from '@/lib/files/choose';
import { withinLimits, type LocalFile } from '@/lib/files/local-file';
import { useDroppedFiles } from '@/lib/files/use-dropped-files';
import { useFormats } from '@/lib/format';
import { useUrlValues } from '@/lib/navigation';
import { useIsWide } from '@/lib/theme';
import { ScannerTrouble } from '../scanner/ScannerTrouble';
import { AddScanSheet } from './AddScanSheet';
import { DropCover } from './DropCover';
import { openScan, ScanCard, scanColumns } from './scan-rows';

const trays = [
  {
    name: undefined,
    label: 'Waiting',
    count: 'pending',
    filter: { state: 'pending' },
    title: 'No scans are waiting',
    text: 'Scans from clinics that you have matched become orders by themselves. The others wait here.',
  },
  {
    name: 'details',
    label: 'Needs details',
    count: 'needDetails',
    filter: { needsDetails: true },
    title: 'No order needs details',
    text: 'An order that a scan made shows here until it has a service.',
  },
  {
    name: 'orders',
    label: 'On orders',
    count: undefined,
    filter: { state: 'converted' },
    title: 'No scan is on an order yet',
    text: "Link your scanner, or add the files or the ZIP from any scanner's portal.",
  },
  {
    name: 'discarded',
    label: 'Discarded',
    count: undefined,
    filter: { state: 'discarded' },
    title: 'Nothing is discarded',
    text: 'A scan that you discard can be restored from here.',
  },
] as const;

export function ScanInboxPage(): ReactNode {
  const [{ show }, setUrlValues] = useUrlValues<'show'>();
  const tray = trays.find(({ name }) => name === show) ?? trays[0];
  const [scans, counts, formats, wide] = [
    useListScansInfinite(tray.filter, paged),
    useCountScans().data,
    useFormats(),
    useIsWide(),
  ];
  const [files, setFiles] = useState<LocalFile[]>();
  const addFiles = useCallback((offered: LocalFile[]) => {
    const added = withinLimits(offered);
    if (added.length > 0) setFiles((held = []) => [...held, ...added]);
  }, []);
  const hovering = useDroppedFiles(addFiles);
  const choose = (): void => void chooseDocuments({ multiple: true }).then(addFiles);

  return (
    <Page
      title="Scan inbox"
      subtitle={wide ? "Drop a scan's files or its ZIP anywhere on this page." : undefined}
      scrolls={false}
      actions={
        <>
          <IconButton
            label="Scanner settings"
            icon="options-outline"
            outlined={wide}
            onPress={() => router.push('/settings/scanner')}
          />
          <AddButton label="Add a scan" onPress={choose} />
        </>
      }
    >
      <RecordList
        query={scans}
        keyOf={(scan) => scan.id}
        onOpen={openScan}
        columns={scanColumns(formats)}
        card={(scan) => <ScanCard scan={scan} />}
        header={
          <>
            <ScannerTrouble />
            <ChipStrip>
              {trays.map(({ name, label, count }) => (
                <Chip
                  key={label}
                  label={label}
                  count={count && counts?.[count]}
                  chosen={name === tray.name}
                  onPress={() => setUrlValues({ show: name })}
                />
              ))}
            </ChipStrip>
          </>
        }
        empty={{
          icon: 'scan-outline',
          title: tray.title,
          text: tray.text,
          action: <Button kind="outlined" label="Choose files or a ZIP" onPress={choose} />,
        }}
      />
      {hovering && <DropCover />}
      {files && (
        <AddScanSheet files={files} onChange={setFiles} onClose={() => setFiles(undefined)} />
      )}
    </Page>
  );
}
