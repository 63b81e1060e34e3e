import { memo, type ReactNode } from 'react';
import { FIGURES } from '../../domain/figures';
import { paths } from '../store/navigation/paths';
import { BatchPage, ImportPage, pages } from './lazy-pages';

const ID = ':id';

/** The pages that are pushed over the tabs. */
export const PUSHED: Record<string, (id: string) => ReactNode> = {
  [paths.attention]: () => <pages.Attention />,
  ...Object.fromEntries(
    FIGURES.flatMap((figure) => [
      [paths.figure(figure), () => <pages.Figure figure={figure} />],
      [paths.figure(figure, ID), (month: string) => <pages.Figure figure={figure} month={month} />],
    ]),
  ),
  [paths.newCustomer]: () => <pages.CustomerForm />,
  [paths.customer(ID)]: (id) => <pages.Customer id={id} />,
  [paths.editCustomer(ID)]: (id) => <pages.CustomerForm id={id} />,
  [paths.newMandate]: () => <pages.NewMandate />,
  [paths.newMandateFor(ID)]: (id) => <pages.NewMandate customerId={id} />,
  [paths.sendAgain(ID)]: (id) => <pages.NewMandate replacesId={id} />,
  [paths.editDraft(ID)]: (id) => <pages.NewMandate draftId={id} />,
  [paths.mandate(ID)]: (id) => <pages.Mandate id={id} />,
  [paths.debit(ID)]: (id) => <pages.Debit id={id} />,
  [paths.import]: () => <ImportPage />,
  [paths.batch(ID)]: (id) => <BatchPage id={id} />,
  [paths.profile]: () => <pages.Profile />,
  [paths.enach]: () => <pages.Enach />,
  [paths.statement]: () => <pages.Statement />,
  [paths.feedback]: () => <pages.Feedback />,
};

/** Every move redraws each route that is mounted, and must not redraw the pages in them. */
export const PushedPage = memo(({ draw, id }: { draw: (id: string) => ReactNode; id: string }) =>
  draw(id),
);
