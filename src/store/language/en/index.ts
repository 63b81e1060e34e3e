import words from '../../../../domain/words/en.json' with { type: 'json' };
import accounts from './accounts.json' with { type: 'json' };
import batches from './batches.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import customers from './customers.json' with { type: 'json' };
import debits from './debits.json' with { type: 'json' };
import holds from './holds.json' with { type: 'json' };
import home from './home.json' with { type: 'json' };
import mandates from './mandates.json' with { type: 'json' };
import messages from './messages.json' with { type: 'json' };
import newMandate from './new-mandate.json' with { type: 'json' };
import payments from './payments.json' with { type: 'json' };
import sandbox from './sandbox.json' with { type: 'json' };
import settings from './settings.json' with { type: 'json' };
import sharing from './sharing.json' with { type: 'json' };
import statement from './statement.json' with { type: 'json' };
import terms from './terms.json' with { type: 'json' };
import vocabulary from './vocabulary.json' with { type: 'json' };

export default {
  ...accounts,
  ...batches,
  ...common,
  ...customers,
  ...debits,
  ...holds,
  ...home,
  ...mandates,
  ...messages,
  ...newMandate,
  ...payments,
  ...sandbox,
  ...settings,
  ...sharing,
  ...statement,
  ...terms,
  ...vocabulary,
  purpose: words.purpose,
  rail: words.rail,
  cause: { ...vocabulary.cause, ...words.reason },
};
