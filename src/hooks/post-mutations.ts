import { noop } from 'es-toolkit';
import type { Post, PostUpdate, RsvpStatus } from '@/api/schema';
import { postService } from '@/services/post-service';
import { showErrorToast } from '@/state/overlay-store';
import { openUrl } from '@/utils/links';
import { applyReaction, applyRsvp, applyVote } from '@/utils/posts';
import { cachePost, evictPost, findCachedPost, refetchAttendees } from './posts';

interface RequestChain {
  lastRequest: Promise<unknown>;
  /** The post as the server last returned it. */
  confirmedPost: Post | undefined;
}

const chainsByPostId = new Map<string, RequestChain>();

/**
 * Runs the requests for one post in order, so that quick taps cannot overtake each other. After the
 * last one, the server's copy is cached, which also reverts an optimistic change that failed.
 */
async function runPostRequest(
  postId: string,
  sendRequest: () => Promise<Post>,
  currentPost = findCachedPost(postId),
): Promise<void> {
  const chain = chainsByPostId.get(postId) ?? {
    lastRequest: Promise.resolve(),
    confirmedPost: currentPost,
  };
  const request = chain.lastRequest.catch(noop).then(sendRequest);
  chain.lastRequest = request;
  chainsByPostId.set(postId, chain);
  try {
    chain.confirmedPost = await request;
  } finally {
    if (chain.lastRequest === request) {
      chainsByPostId.delete(postId);
      if (chain.confirmedPost) cachePost(chain.confirmedPost);
    }
  }
}

/** A failure restores displayedPost, because another cached copy of the post can be older. */
function runOptimistically(
  displayedPost: Post,
  expectedPost: Post,
  sendRequest: () => Promise<Post>,
): void {
  runPostRequest(displayedPost.id, sendRequest, displayedPost).catch(showErrorToast);
  cachePost(expectedPost);
}

/** Refetches one post if it is cached. If that fails, the next reconnect refetches the feed. */
export async function refetchPost(postId: string): Promise<void> {
  if (!findCachedPost(postId)) return;
  void refetchAttendees(postId);
  await runPostRequest(postId, () => postService.getPost(postId)).catch(noop);
}

export function toggleReaction(post: Post): void {
  const sendRequest = post.hasReacted ? postService.removeReaction : postService.addReaction;
  runOptimistically(post, applyReaction(post, !post.hasReacted), () => sendRequest(post.id));
}

export const setRsvp = (post: Post, status: RsvpStatus) =>
  runOptimistically(post, applyRsvp(post, status), () => postService.setRsvp(post.id, status));

export const setVote = (post: Post, optionIndex: number) =>
  runOptimistically(post, applyVote(post, optionIndex), () =>
    postService.setVote(post.id, optionIndex),
  );

export const editPost = (id: string, update: PostUpdate) =>
  runPostRequest(id, () => postService.editPost(id, update));

export const pinPost = (id: string, shouldMail: boolean) =>
  runPostRequest(id, () => postService.pinPost(id, shouldMail));

export const unpinPost = (id: string) => runPostRequest(id, () => postService.unpinPost(id));

export const cancelEvent = (id: string) => runPostRequest(id, () => postService.cancelEvent(id));

export const setHelpResolved = (id: string, isResolved: boolean) =>
  runPostRequest(id, () => postService.setHelpResolved(id, isResolved));

export const setCommentsClosed = (id: string, isClosed: boolean) =>
  runPostRequest(id, () => postService.setCommentsClosed(id, isClosed));

export async function deletePost(id: string): Promise<void> {
  await postService.deletePost(id);
  evictPost(id);
}

export async function addEventToCalendar(id: string): Promise<void> {
  openUrl((await postService.createCalendarLink(id)).url);
}
