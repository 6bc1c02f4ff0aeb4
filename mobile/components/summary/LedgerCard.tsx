import { formatSigned, type Ledger } from '@backmarker/core';
import { Fragment, type ReactElement } from 'react';
import { getAmountColor } from '../../lib/palette';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Row, RowBody } from '../ui/Row';

export function LedgerCard({ ledger }: { ledger: Ledger }): ReactElement {
  return (
    <Card role="list" aria-label="Bets">
      {ledger.lines.map(({ name, detail, amount, flag }) => (
        <Fragment key={name}>
          <Row accessible role="listitem">
            <RowBody>
              <AppText variant="bodyBold">{name}</AppText>
              <AppText variant="caption" color="muted">
                {detail}
              </AppText>
              {flag !== null && (
                <AppText variant="captionBold" color="lost">
                  {flag}
                </AppText>
              )}
            </RowBody>
            <AppText variant="strong" color={getAmountColor(amount)}>
              {formatSigned(amount)}
            </AppText>
          </Row>
          <Divider />
        </Fragment>
      ))}
      <Row accessible role="listitem">
        <AppText variant="bodyBold" isFlexible>
          {ledger.totalLabel}
        </AppText>
        <AppText variant="amount" color={getAmountColor(ledger.total)}>
          {formatSigned(ledger.total)}
        </AppText>
      </Row>
    </Card>
  );
}
