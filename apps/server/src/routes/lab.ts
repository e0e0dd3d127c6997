import * as api from '@pontiva/contract/operations/lab';
import { found } from '../core/refusal';
import { changeLab, hasRecordedMoney } from '../features/lab/lab-settings';
import { keepLogo, logoDownload, redrawAsLogo } from '../features/lab/logo';
import { regions } from '../features/lab/regions';
import { open, preparedWrite, read, write, type Route } from '../http/route';

export const routes: Route[] = [
  read(api.readLab, async (context) => ({
    ...context.lab,
    currencyFixed: await hasRecordedMoney(context),
  })),
  write(api.editLab, (context, { body }) => changeLab(context, body)),
  read(api.readLogo, logoDownload),
  preparedWrite(api.replaceLogo, async (reader, { files }) => {
    const png = await redrawAsLogo(reader, found(files, 'file'));
    return (context) => keepLogo(context, png);
  }),
  write(api.dropLogo, (context) => keepLogo(context, null)),
  open(api.listRegions, () => regions),
];
