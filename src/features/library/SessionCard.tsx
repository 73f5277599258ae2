import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { describeSession, type Session } from '@/domain/session';
import { IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Thumbnail } from '@/ui/Thumbnail';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useWorkspace } from '@/work/WorkspaceContext';

import { useSessionMenu } from './useSessionMenu';

export const SessionCard = memo(function SessionCard(session: Session): ReactNode {
  const { files } = useWorkspace();
  const showMenu = useSessionMenu(session);
  const { id, title, thumbnailPath } = session;
  const detail = describeSession(session);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${title}, ${detail}`}
        onPress={() => router.navigate(`/session/${id}`)}
        onLongPress={showMenu}
        style={styles.body}
      >
        <Row
          leading={<Thumbnail uri={thumbnailPath && files.documentUri(thumbnailPath)} />}
          title={title}
          isUserTitle
          detail={detail}
        />
      </Touchable>
      <IconButton icon="more-vertical" label={`Options for ${title}`} onPress={showMenu} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, padding: space.medium, paddingRight: 0 },
});
