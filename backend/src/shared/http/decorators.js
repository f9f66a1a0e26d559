import { field, LOCALES } from '@lanetend/rules';
import { applyDecorators, createParamDecorator, Param, SetMetadata } from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';

/** The route needs no sign-in. */
export const Public = () => applyDecorators(SetMetadata(Public, true), ApiSecurity({}));

/** The route also serves someone who has yet to replace the password that an admin set. */
export const BeforePasswordChange = () => SetMetadata(BeforePasswordChange, true);

export const localeOf = (request) => request.acceptsLanguages(...LOCALES) || LOCALES[0];

const fromRequest = (read) =>
  createParamDecorator((_data, context) => read(context.switchToHttp().getRequest()));

/** The signed-in user, who is also the scope of what they may read. */
export const Actor = fromRequest((request) => request.actor);

export const SignInId = fromRequest((request) => request.signInId);

export const Locale = fromRequest(localeOf);

export const PathId = () => Param('id', { schema: field.id });
