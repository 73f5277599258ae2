import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { describeSession, roomIn, titleError, type Destination, type Session } from '@/domain/session';
import { countOf } from '@/domain/wording';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Icon, IconTile } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { space, themedStyles } from '@/ui/theme';
import { Thumbnail } from '@/ui/Thumbnail';
import { Touchable } from '@/ui/Touchable';
import { useSessions } from '@/work/queries';
import { useWorkspace } from '@/work/WorkspaceContext';

interface Props {
  capturePaths: string[];
  notice: ReactNode;
  title: string;
  onChangeTitle(title: string): void;
  onChoose(destination: Destination): void;
}

function describeFit(session: Session, pageCount: number): string {
  const room = roomIn(session);
  if (room >= pageCount) return describeSession(session);
  return room === 0 ? 'Full' : `Room for ${countOf(room, 'more page')}`;
}

/** A new session first, then the existing ones. */
export function Destinations({ capturePaths, notice, title, onChangeTitle, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const { files, system } = useWorkspace();
  const sessions = useSessions() ?? [];
  const error = titleError(title);

  const newSession = (
    <View style={styles.newSession}>
      {notice}
      <View style={styles.naming}>
        <Thumbnail uri={files.documentUri(capturePaths[0])} />
        <Field grows label="Title" value={title} error={error} onChangeText={onChangeTitle} selectTextOnFocus />
      </View>
      <Button
        icon="plus"
        label="New session"
        disabled={error !== null}
        onPress={() => onChoose({ sessionId: system.newId(), newTitle: title })}
      />
      {sessions.length > 0 && (
        <Text role="heading" variant="capitals" tone="muted" style={styles.heading}>
          Or add to a session
        </Text>
      )}
    </View>
  );

  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      data={sessions}
      contentContainerStyle={styles.list}
      ListHeaderComponent={newSession}
      renderItem={({ item: session }) => (
        <Touchable
          disabled={roomIn(session) === 0}
          onPress={() => onChoose({ sessionId: session.id })}
          style={styles.session}
        >
          <Row
            leading={<IconTile name="book" tone="well" />}
            title={session.title}
            isUserTitle
            detail={describeFit(session, capturePaths.length)}
            trailing={<Icon name="chevron-right" tone="well" />}
          />
        </Touchable>
      )}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  list: { padding: space.large, paddingTop: space.tiny },
  newSession: { gap: space.medium },
  naming: { flexDirection: 'row', gap: space.medium },
  heading: { marginVertical: space.small },
  session: { paddingVertical: space.small, borderTopWidth: 1, borderTopColor: colours.rule },
}));
