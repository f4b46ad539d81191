import { defineRoute } from '../../http/route.js';
import { pageQuerySchema } from '../../pagination.js';
import { idParamsSchema } from '../../validation.js';
import { tokenSchema } from '../auth/schemas.js';
import { residentPageSchema } from '../directory/schemas.js';
import { POST_CHANGE_ROUTE } from '../posts/post-change-route.js';
import { createCalendarLink, renderCalendarFile } from './calendar.js';
import { calendarLinkSchema, rsvpRequestSchema } from './schemas.js';
import { cancelEvent, listAttendees, setRsvp } from './service.js';

export const eventRoutes = {
  setRsvp: defineRoute({
    ...POST_CHANGE_ROUTE,
    method: 'put',
    path: '/posts/:id/rsvp',
    summary: 'Say whether the user is going to an event',
    body: rsvpRequestSchema,
    handle: ({ context, actor, params, body }) =>
      setRsvp(context, actor.userId, params.id, body.status),
  }),
  cancelEvent: defineRoute({
    ...POST_CHANGE_ROUTE,
    method: 'post',
    path: '/posts/:id/cancellation',
    summary: 'Cancel an event, as its author',
    handle: ({ context, actor, params }) => cancelEvent(context, actor, params.id),
  }),
  listAttendees: defineRoute({
    method: 'get',
    path: '/posts/:id/attendees',
    summary: 'List the residents who are going to an event',
    access: 'resident',
    params: idParamsSchema,
    query: pageQuerySchema,
    result: residentPageSchema,
    handle: ({ context, actor, params, query }) =>
      listAttendees(context, actor.userId, params.id, query.cursor),
  }),
  createCalendarLink: defineRoute({
    method: 'post',
    path: '/posts/:id/calendar-link',
    summary: "Get an address of the event's .ics file that works for 5 minutes",
    access: 'resident',
    params: idParamsSchema,
    result: calendarLinkSchema,
    handle: ({ context, actor, params }) => createCalendarLink(context, actor.userId, params.id),
  }),
  getCalendarFile: defineRoute({
    method: 'get',
    path: '/calendar/event.ics',
    summary: 'Get the .ics file of a calendar link',
    access: 'public',
    query: tokenSchema,
    contentType: 'text/calendar',
    async handle({ context, query, response }) {
      const calendarFile = await renderCalendarFile(context, query.token);
      response.type('text/calendar').send(calendarFile);
    },
  }),
};
