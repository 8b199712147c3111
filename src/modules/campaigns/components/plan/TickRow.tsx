import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Bound } from '../../../../common/hooks/useFields';
import { Column, TickBox, Txt } from '../../../../common/ui';
import { makeStyles, space } from '../../../../theme';

interface Props extends Bound<boolean> {
  label: string;
  detail: string;
  picture?: ReactNode;
  after?: ReactNode;
}

export function TickRow({ detail, picture, after, ...box }: Props): ReactElement {
  return (
    <View style={useStyles().row}>
      <TickBox {...box}>
        {picture}
        <Column gap="none" grow>
          <Txt kind="strong" numberOfLines={1}>
            {box.label}
          </Txt>
          <Txt kind="small" numberOfLines={1}>
            {detail}
          </Txt>
        </Column>
        {after}
      </TickBox>
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  row: { paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: theme.border },
}));
