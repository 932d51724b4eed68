import { useLocalSearchParams } from "expo-router";
import { useRef } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useUser } from "../../hooks/useAccount.js";
import { useThread } from "../../hooks/messaging/chat.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { Banner, QueryBoundary, Screen } from "../base/index.js";
import { ScreenFooter } from "../base/Screen.js";
import { MessageComposer } from "./MessageComposer.js";
import { MessageList } from "./MessageList.js";
import { getOtherParticipant } from "./participants.js";

function Conversation({ thread }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const scrollToNewestMessage = () => listRef.current?.scrollToOffset({ offset: 0 });
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={layout.fill}>
      <MessageList threadId={thread.id} listRef={listRef} />
      <ScreenFooter>
        {thread.canSend ? (
          <MessageComposer threadId={thread.id} onQueued={scrollToNewestMessage} />
        ) : (
          <Banner tone="neutral" icon="lock-closed-outline" text={t("errors.CHAT_CLOSED")} />
        )}
      </ScreenFooter>
    </KeyboardAvoidingView>
  );
}

export function ChatThreadScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const { threadId } = useLocalSearchParams();
  const query = useThread(threadId);
  const thread = query.data;
  return (
    <Screen
      title={thread ? getOtherParticipant(t, thread, user).fullName : t("tabs.chat")}
      subtitle={thread && t(`chat.subject.${user.role}`, { name: thread.studentName })}
    >
      <QueryBoundary query={query}>{() => <Conversation key={thread.id} thread={thread} />}</QueryBoundary>
    </Screen>
  );
}
