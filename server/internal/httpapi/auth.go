package httpapi

import (
	"context"

	"brando/server/internal/api"
	"brando/server/internal/auth"
	"brando/server/internal/store"
)

func (h *handler) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	requestID, err := h.Auth.RequestChallenge(ctx, toChallengeRequest(store.ChallengeSignup, request.Body))
	if err != nil {
		return nil, err
	}
	return api.SignUp202JSONResponse{ChallengeCreatedJSONResponse: api.ChallengeCreatedJSONResponse{RequestID: requestID}}, nil
}

func (h *handler) ResetPassword(ctx context.Context, request api.ResetPasswordRequestObject) (api.ResetPasswordResponseObject, error) {
	requestID, err := h.Auth.RequestChallenge(ctx, toChallengeRequest(store.ChallengeReset, request.Body))
	if err != nil {
		return nil, err
	}
	return api.ResetPassword202JSONResponse{ChallengeCreatedJSONResponse: api.ChallengeCreatedJSONResponse{RequestID: requestID}}, nil
}

func (h *handler) RequestMagicLink(ctx context.Context, request api.RequestMagicLinkRequestObject) (api.RequestMagicLinkResponseObject, error) {
	requestID, err := h.Auth.RequestChallenge(ctx, auth.ChallengeRequest{
		Kind: store.ChallengeMagic, Email: request.Body.Email, Locale: string(request.Body.Locale),
	})
	if err != nil {
		return nil, err
	}
	return api.RequestMagicLink202JSONResponse{ChallengeCreatedJSONResponse: api.ChallengeCreatedJSONResponse{RequestID: requestID}}, nil
}

func (h *handler) VerifyChallenge(ctx context.Context, request api.VerifyChallengeRequestObject) (api.VerifyChallengeResponseObject, error) {
	proof := auth.Proof{Token: request.Body.Token, Code: request.Body.Code, RequestID: request.Body.RequestID}
	verification, err := h.Auth.VerifyChallenge(ctx, proof)
	if err != nil {
		return nil, err
	}
	response := toSessionResponse(verification.Session)
	response.PasswordDiscarded = verification.PasswordDiscarded
	return api.VerifyChallenge200JSONResponse{SessionCreatedJSONResponse: response}, nil
}

func (h *handler) LogIn(ctx context.Context, request api.LogInRequestObject) (api.LogInResponseObject, error) {
	session, err := h.Auth.LogIn(ctx, request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return api.LogIn200JSONResponse{SessionCreatedJSONResponse: toSessionResponse(session)}, nil
}

func (h *handler) LogOut(ctx context.Context, request api.LogOutRequestObject) (api.LogOutResponseObject, error) {
	if err := h.Auth.LogOut(ctx, getIdentity(ctx), request.Body.AllDevices); err != nil {
		return nil, err
	}
	return api.LogOut204Response{}, nil
}

func (h *handler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	if err := h.Auth.DeleteAccount(ctx, getIdentity(ctx)); err != nil {
		return nil, err
	}
	return api.DeleteAccount204Response{}, nil
}

func toChallengeRequest(kind store.ChallengeKind, body *api.PasswordChallengeRequest) auth.ChallengeRequest {
	return auth.ChallengeRequest{Kind: kind, Email: body.Email, Locale: string(body.Locale), Password: body.Password}
}

func toSessionResponse(session auth.Session) api.SessionCreatedJSONResponse {
	return api.SessionCreatedJSONResponse{Token: session.Token, UserID: session.UserID, Email: session.Email}
}
